@import "tailwindcss";
@import "uniwind";

@layer theme {
  :root {
    @variant light {
      --color-background: #ffffff;
      --color-foreground: #09090b;
      --color-primary: #18181b;
      --color-primary-foreground: #fafafa;
      --color-muted: #f4f4f5;
      --color-muted-foreground: #52525b;
      --color-border: #e4e4e7;
      --color-outline: #8a8a93;
      --color-desk: #e4e4e7;
      --color-paper: #ffffff;
      --color-guide: #2563eb;
      --color-scrim: #09090b66;
      --color-destructive: #b91c1c;
      --color-destructive-surface: #fef2f2;
      --color-warning: #92400e;
      --color-warning-surface: #fef6dc;
      --color-success: #166534;
      --color-success-surface: #eefaf1;
    }

    @variant dark {
      --color-background: #09090b;
      --color-foreground: #fafafa;
      --color-primary: #fafafa;
      --color-primary-foreground: #18181b;
      --color-muted: #27272a;
      --color-muted-foreground: #a1a1aa;
      --color-border: #303036;
      --color-outline: #71717a;
      --color-desk: #18181b;
      --color-paper: #ffffff;
      --color-guide: #2563eb;
      --color-scrim: #000000b3;
      --color-destructive: #f87171;
      --color-destructive-surface: #2c1214;
      --color-warning: #fbbf24;
      --color-warning-surface: #2a2009;
      --color-success: #4ade80;
      --color-success-surface: #0e2416;
    }
  }
}

import { useState, type ReactElement } from "react"
import { Pressable } from "react-native"

import { useCommon } from "@/lib/i18n/common"
import { cn } from "@/lib/ui/cn"

import { ActionSheet } from "./ActionSheet"
import { Field } from "./Field"
import { Icon } from "./Icon"
import type { ChoiceProps } from "./Segmented"
import { Text } from "./Text"

/** One of many options, chosen in a sheet. */
export function Select<Value extends string | number>({
  options,
  value,
  onChange,
  disabled,
  placeholder,
  ...field
}: ChoiceProps<Value> & { placeholder?: string }): ReactElement {
  const common = useCommon()
  const [open, setOpen] = useState(false)
  const chosen = options.find(option => option.value === value)
  const shown = chosen?.label ?? placeholder ?? common("choose")
  return (
    <Field {...field}>
      <Pressable
        role="combobox"
        aria-label={field.label}
        aria-expanded={open}
        aria-invalid={!!field.error}
        accessibilityValue={{ text: shown }}
        disabled={disabled}
        onPress={() => setOpen(true)}
        className={cn(
          "min-h-12 flex-row items-center gap-2 rounded-lg border border-outline px-3 active:bg-muted",
          field.error && "border-destructive",
          disabled && "border-border bg-muted"
        )}
      >
        <Text tone={chosen ? "default" : "muted"} numberOfLines={1} className="flex-1">
          {shown}
        </Text>
        <Icon name="chevron-down" size={20} tone="muted" />
      </Pressable>
      <ActionSheet
        open={open}
        onClose={() => setOpen(false)}
        title={field.label}
        actions={options.map(option => ({
          ...option,
          selected: option === chosen,
          onPress: () => onChange(option.value),
        }))}
      />
    </Field>
  )
}

import { useEffect, type ReactElement, type ReactNode } from "react"
import { BackHandler, Platform, useWindowDimensions, View } from "react-native"
import { Drawer } from "react-native-drawer-layout"
import { useSafeAreaInsets } from "react-native-safe-area-context"

import { FolderTree } from "@/components/folders/FolderTree"
import { useThemeColors } from "@/lib/theme/colors"
import { closeDrawer, openDrawer, useDrawerOpen } from "@/lib/ui/drawer"
import { useIsWide } from "@/lib/ui/layout"

import { useT } from "./strings"

/** Calls `close` on Escape in a browser and on Android's back button, until told to stop. */
function onDismissKey(close: () => void): () => void {
  if (Platform.OS === "web") {
    const listener = ({ key }: KeyboardEvent) => key === "Escape" && close()
    addEventListener("keyup", listener)
    return () => removeEventListener("keyup", listener)
  }
  const back = BackHandler.addEventListener("hardwareBackPress", () => {
    close()
    return true
  })
  return () => back.remove()
}

/** The folder tree beside the tabs: docked on a wide screen, sliding in on a narrow one. */
export function FolderDrawer({ children }: { children: ReactNode }): ReactElement {
  const t = useT()
  const colors = useThemeColors()
  const insets = useSafeAreaInsets()
  const docked = useIsWide()
  const open = useDrawerOpen() && !docked
  const { width } = useWindowDimensions()

  useEffect(() => (open ? onDismissKey(closeDrawer) : undefined), [open])

  return (
    <Drawer
      open={open}
      onOpen={openDrawer}
      onClose={closeDrawer}
      drawerType={docked ? "permanent" : "front"}
      overlayAccessibilityLabel={t("closeMenu")}
      drawerStyle={{
        width: docked ? 288 : Math.min(340, width - 56),
        backgroundColor: colors.background,
        borderRightWidth: 1,
        borderRightColor: colors.border,
      }}
      renderDrawerContent={() => (
        <View
          role="navigation"
          aria-label={t("folders")}
          aria-hidden={!open && !docked}
          className={
            open || docked
              ? "flex-1"
              : "flex-1 web:invisible web:transition-[visibility] web:duration-300"
          }
          style={{ paddingTop: insets.top, paddingBottom: insets.bottom, paddingLeft: insets.left }}
        >
          <FolderTree />
        </View>
      )}
    >
      {children}
    </Drawer>
  )
}

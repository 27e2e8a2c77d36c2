import type { Item } from "@sitenote/notebook/items/item"
import { useState, type ReactElement } from "react"
import { Pressable, View } from "react-native"
import { useStore } from "zustand"

import { ActionSheet } from "@/components/kit/ActionSheet"
import { Icon, type IconName } from "@/components/kit/Icon"
import { Text } from "@/components/kit/Text"
import { useCommon } from "@/lib/i18n/common"
import { clipboard } from "@/lib/tools/clipboard"
import type { Selected } from "@/lib/tools/selection"
import { deleteSelected } from "@/lib/tools/selection-edits"
import { useT } from "@/lib/tools/strings"
import { useStage } from "@/lib/tools/use-stage"
import { useWrittenBy } from "@/lib/tools/use-written-by"

import { Card } from "./Floating"
import { SELECTION_ACTIONS, type SelectionAction } from "./selection-actions"

const BUTTONS = 3

interface ActionButtonProps {
  icon: IconName
  label: string
  destructive?: boolean
  onPress: () => void
}

function ActionButton({ icon, label, destructive, onPress }: ActionButtonProps): ReactElement {
  const tone = destructive ? "destructive" : "default"
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      className="min-h-12 min-w-12 shrink grow items-center justify-center px-2 py-1 active:bg-muted"
    >
      <Icon name={icon} size={22} tone={tone} />
      <Text tone={tone} numberOfLines={1} className="text-[12px] leading-4">
        {label}
      </Text>
    </Pressable>
  )
}

export function WrittenBy({ items }: { items: readonly Item[] }): ReactElement {
  return (
    <Text variant="caption" numberOfLines={1} className="px-3 py-1 text-center">
      {useWrittenBy(items)}
    </Text>
  )
}

/** Who wrote the selection and when, and what can be done with it. */
export function SelectionBar({ selected }: { selected: Selected }): ReactElement {
  "use no memo" // Labels and the clipboard's gate are read outside React.
  const t = useT()
  const common = useCommon()
  const stage = useStage()
  const [open, setOpen] = useState<SelectionAction | "menu" | null>(null)
  useStore(clipboard, state => state.allowed)

  const offered = SELECTION_ACTIONS.filter(action => action.applies?.(selected) ?? true)
  const buttons = offered.filter(action => !action.blockedBy?.()).slice(0, BUTTONS)
  const rowOf = (action: SelectionAction) => ({
    icon: action.icon,
    label: action.label(),
    onPress: () => void ("run" in action ? action.run(stage, selected) : setOpen(action)),
  })
  const close = () => setOpen(null)
  return (
    <Card role="toolbar" aria-label={t("selection")}>
      <WrittenBy items={selected.picked} />
      <View className="flex-row border-t border-border">
        {buttons.map((action, index) => (
          <ActionButton key={index} {...rowOf(action)} />
        ))}
        <ActionButton
          icon="dots-horizontal"
          label={common("more")}
          onPress={() => setOpen("menu")}
        />
        <ActionButton
          destructive
          icon="trash-can-outline"
          label={common("delete")}
          onPress={() => deleteSelected(stage, selected)}
        />
      </View>
      <ActionSheet
        open={open === "menu"}
        onClose={close}
        title={t("selection")}
        actions={offered
          .filter(action => !buttons.includes(action))
          .map(action => {
            const reason = action.blockedBy?.() || undefined
            return { ...rowOf(action), disabled: !!reason, description: reason }
          })}
      />
      {open && open !== "menu" && "Panel" in open && (
        <open.Panel selected={selected} onClose={close} />
      )}
    </Card>
  )
}

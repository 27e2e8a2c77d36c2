import { useState, type ReactElement } from "react"

import { ActionSheet } from "@/components/kit/ActionSheet"
import { IconButton } from "@/components/kit/IconButton"
import { useT } from "@/lib/editor/strings"
import { useLockNote } from "@/lib/rights/lock-note"
import { useIsWide } from "@/lib/ui/layout"
import { toast } from "@/lib/ui/toast"

import { NOTE_ACTIONS, type NoteAction } from "./note-actions"

export function NoteActions({
  onChoose,
}: {
  onChoose: (action: NoteAction) => void
}): ReactElement {
  const t = useT()
  const lockNote = useLockNote()
  const [menuOpen, setMenuOpen] = useState(false)

  if (useIsWide()) {
    return (
      <>
        {NOTE_ACTIONS.map(action => {
          const lock = lockNote(action.needs)
          return (
            <IconButton
              key={action.label}
              icon={action.icon}
              label={t(action.label)}
              className={lock && "opacity-40"}
              onPress={() => (lock ? toast.info(lock) : onChoose(action))}
            />
          )
        })}
      </>
    )
  }
  return (
    <>
      <IconButton icon="dots-vertical" label={t("menu")} onPress={() => setMenuOpen(true)} />
      <ActionSheet
        open={menuOpen}
        onClose={() => setMenuOpen(false)}
        title={t("menu")}
        actions={NOTE_ACTIONS.map(action => ({
          label: t(action.label),
          icon: action.icon,
          description: lockNote(action.needs),
          disabled: !!lockNote(action.needs),
          onPress: () => onChoose(action),
        }))}
      />
    </>
  )
}

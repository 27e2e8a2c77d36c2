import type { ReactElement } from "react"

import { Button } from "@/components/kit/Button"
import { Screen } from "@/components/kit/Screen"
import { Section } from "@/components/kit/Section"
import { EmptyState } from "@/components/kit/States"
import { useClient, useSyncStatus } from "@/lib/sync/hooks"

import { KeptWorkRow } from "./KeptWorkRow"
import { useT } from "./strings"
import { useSyncSummary } from "./useSyncSummary"

export function SyncScreen(): ReactElement {
  const t = useT()
  const client = useClient()
  const kept = useSyncStatus(status => status.kept)
  const waiting = useSyncStatus(status => status.pendingCount > 0)
  const { icon, title, detail } = useSyncSummary()
  return (
    <Screen scroll title={t("title")} leading="back">
      {kept.length > 0 && (
        <Section title={t("keptTitle")} footer={t("keptHelp")}>
          {kept.map(work => (
            <KeptWorkRow key={work.id} work={work} />
          ))}
        </Section>
      )}
      {(kept.length === 0 || waiting) && (
        <EmptyState icon={icon} title={title} message={detail}>
          {waiting && (
            <Button variant="outline" label={t("sendNow")} onPress={() => client.wake()} />
          )}
        </EmptyState>
      )}
    </Screen>
  )
}

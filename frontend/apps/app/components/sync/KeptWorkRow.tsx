import type { KeptWork } from "@sitenote/client/status"
import { MAX_TITLE_LENGTH } from "@sitenote/notebook/protocol/note"
import { useMutation } from "@tanstack/react-query"
import type { ReactElement } from "react"
import { View } from "react-native"

import { Badge } from "@/components/kit/Badge"
import { Button } from "@/components/kit/Button"
import { Text } from "@/components/kit/Text"
import { useFolders } from "@/lib/folders/queries"
import { errorMessage } from "@/lib/i18n/errors"
import { openNote } from "@/lib/notes/open"
import { useClient } from "@/lib/sync/hooks"
import { confirm } from "@/lib/ui/dialogs"
import { toast } from "@/lib/ui/toast"

import { useT } from "./strings"

const ROOM_FOR_SUFFIX = 10

export function KeptWorkRow({ work }: { work: KeptWork }): ReactElement {
  const t = useT()
  const client = useClient()
  const home = useFolders().data?.find(folder => folder.home)
  const title = [...work.title].slice(0, MAX_TITLE_LENGTH - ROOM_FOR_SUFFIX).join("")

  const copy = useMutation({
    mutationFn: () =>
      client.copyToNote(work.id, { folder: home!, title: t("copyTitle", { title }) }),
    onSuccess: note =>
      toast.success(t("copied", { title: note.title }), {
        label: t("open"),
        onPress: () => openNote(note.id),
      }),
    onError: error => toast.error(error),
  })

  async function discard(): Promise<void> {
    const sure = await confirm({
      title: t("discardTitle"),
      message: t("discardMessage"),
      confirmLabel: t("discard"),
      destructive: true,
    })
    if (sure) await client.discard(work.id)
  }

  const { kind, itemCount } = work
  const reason = kind === "recovered" || kind === "damaged" ? t(`${kind}Help`) : errorMessage(work)

  return (
    <View className="gap-3 p-4">
      <View className="gap-1.5">
        <View className="flex-row items-center gap-2">
          <Badge label={t(kind)} tone={kind === "recovered" ? "warning" : "destructive"} />
          {itemCount > 0 && <Text variant="caption">{t("items", { count: itemCount })}</Text>}
        </View>
        {!!work.title && <Text variant="heading">{work.title}</Text>}
        <Text variant="caption">{reason}</Text>
      </View>
      <View className="flex-row flex-wrap gap-2">
        {itemCount > 0 && (
          <Button
            label={t("copy")}
            disabled={!home}
            busy={copy.isPending}
            onPress={() => copy.mutate()}
          />
        )}
        <Button
          variant="outline"
          label={t("discard")}
          onPress={() => void discard().catch(toast.error)}
        />
      </View>
    </View>
  )
}

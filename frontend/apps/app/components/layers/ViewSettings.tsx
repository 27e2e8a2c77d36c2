import type { Layer, SavedView } from "@sitenote/notebook/model/layer"
import { newId } from "@sitenote/notebook/model/values"

import type { ReactElement } from "react"
import { View } from "react-native"
import { useStore } from "zustand"

import { Chip } from "@/components/kit/Chip"
import { Select } from "@/components/kit/Select"
import { SwitchRow } from "@/components/kit/SwitchRow"
import { Text } from "@/components/kit/Text"
import { useNameOf } from "@/lib/account/people"
import { commitRemoval } from "@/lib/editor/commands"
import { useEditor, useLayers, usePageId } from "@/lib/editor/context"
import { useOutline } from "@/lib/editor/outline"
import { shownSetIds, withSavedView } from "@/lib/layers/my-view"
import { usePageAuthors } from "@/lib/layers/authors"
import { askName } from "@/lib/layers/names"
import { useT } from "@/lib/layers/strings"

function SavedViews(): ReactElement {
  const t = useT()
  const editor = useEditor()
  const { replica, myView } = editor
  const view = useStore(myView)
  const pageLayers = useLayers(usePageId())
  const noteLayers = useOutline<Layer>(replica, ({ layers }) =>
    [...layers.values()].filter(layer => !layer.removal)
  )
  const saved = useOutline(replica, ({ views }) =>
    [...views.values()].sort((a, b) => a.name.localeCompare(b.name))
  )
  const shown = shownSetIds(view, pageLayers, noteLayers)
  const shared = noteLayers.filter(layer => !layer.ownerId)
  const matches = (wanted?: SavedView): boolean =>
    shared.every(
      ({ setId }) => shown.includes(setId) === (wanted?.shownSetIds.includes(setId) ?? true)
    )
  const apply = (wanted?: SavedView): void =>
    myView.setState(withSavedView(view, noteLayers, wanted))
  const current = saved.find(each => matches(each))

  async function save(): Promise<void> {
    const name = await askName(t("saveView"), t("viewName"))
    if (!name) return
    const id = saved.find(each => each.name === name)?.id ?? newId()
    editor.commit([{ type: "view.save", id: newId(), view: { id, name, shownSetIds: shown } }])
  }

  const remove = ({ id }: SavedView): void =>
    commitRemoval(editor, [{ type: "view.remove", id: newId(), viewId: id }], t("viewDeleted"))

  return (
    <View className="px-4 pt-3">
      <Text variant="caption" tone="default" bold>
        {t("views")}
      </Text>
      <View className="flex-row flex-wrap gap-x-2">
        <Chip label={t("allLayers")} selected={matches()} onPress={() => apply()} />
        {saved.map(each => (
          <Chip
            key={each.id}
            label={each.name}
            selected={matches(each)}
            onPress={() => apply(each)}
          />
        ))}
        {current ? (
          <Chip
            icon="trash-can-outline"
            label={t("deleteView", { name: current.name })}
            onPress={() => remove(current)}
          />
        ) : (
          <Chip icon="plus" label={t("saveView")} onPress={() => void save()} />
        )}
      </View>
    </View>
  )
}

/** What changes my screen only: saved views, tinting, and whose ink shows. */
export function ViewSettings(): ReactElement {
  const t = useT()
  const { myView, replica } = useEditor()
  const nameOf = useNameOf()
  const { tinted, authorId } = useStore(myView)
  const authorIds = usePageAuthors(replica, usePageId())
  return (
    <View className="border-t border-border pb-4">
      <SavedViews />
      <SwitchRow
        label={t("tint")}
        value={tinted}
        onChange={tinted => myView.setState({ tinted })}
      />
      <View className="px-4">
        <Select
          label={t("author")}
          options={[
            { value: "", label: t("everyone") },
            ...[...new Set([...authorIds, authorId ?? replica.writer.id])].map(value => ({
              value,
              label: nameOf(value),
            })),
          ]}
          value={authorId ?? ""}
          onChange={chosen => myView.setState({ authorId: chosen || null })}
        />
      </View>
    </View>
  )
}

import { Site } from "@sitenote/notebook/testing/site"
import { fireEvent, screen } from "@testing-library/react-native"

import { EditorContext } from "@/lib/editor/context"
import { editorOn } from "@/lib/tools/testing/desk"
import { renderOffline } from "@/testing/signed-in"

import { LayerSheet } from "./LayerPanel"

// A thumbnail needs the device's media store, which has tests of its own.
jest.mock("@/components/pages/PagePreview", () => ({ PagePreview: () => null }))
jest.mock("@/components/drawings/BackgroundSheet", () => ({ BackgroundSheet: () => null }))

const press = (role: string, name: string | RegExp) =>
  fireEvent.press(screen.getByRole(role, { name }))

test("@layers the phone's sheet adds a private layer, hides it for me, and locks another", async () => {
  const device = new Site().device()
  const editor = editorOn(device)
  await renderOffline(
    <EditorContext value={editor}>
      <LayerSheet onClose={() => {}} />
    </EditorContext>
  )

  press("button", "Add layer")
  press("button", /Private layer/)
  const [base, mine] = device.layers()
  expect(mine.ownerId).toBe(device.writer.id)
  expect(screen.getByRole("radio", { name: "My notes" })).toBeChecked()

  press("button", "Hide My notes")
  expect(editor.editableLayerIds()).toEqual(new Set([base.id]))
  expect(device.layers()[1].visible).toBe(true)

  press("button", "Options for Base")
  press("switch", "Lock")
  expect(device.layers()[0].locked).toBe(true)
  expect(editor.editableLayerIds()).toEqual(new Set())
})

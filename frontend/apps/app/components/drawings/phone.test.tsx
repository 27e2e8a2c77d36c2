import { sha256 as hashOf } from "@noble/hashes/sha2.js"
import { bytesToHex } from "@noble/hashes/utils.js"
import { createApi } from "@sitenote/client/api/api"
import type { SyncClient } from "@sitenote/client/sync-client"
import { newId } from "@sitenote/notebook/model/values"
import { livePages } from "@sitenote/notebook/state/outline"
import { Site } from "@sitenote/notebook/testing/site"
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native"
import { AxiosError } from "axios"
import { Image } from "expo-image"
import * as ImagePicker from "expo-image-picker"
import { openSettings } from "expo-linking"
import { printToFileAsync } from "expo-print"
import { shareAsync } from "expo-sharing"
import { createStore } from "zustand"

import { ExportSheet } from "@/components/export/ExportSheet"
import { InsertSheet } from "@/components/import/InsertSheet"
import { Transfers } from "@/components/media/Transfers"
import { EditorContext, usePage } from "@/lib/editor/context"
import { handOver, useOutletBlock } from "@/lib/export/outlet"
import { openFileStore } from "@/lib/media/file-store"
import { streamedSha256 } from "@/lib/media/hashing"
import { mediaLibraryOf } from "@/lib/media/library"
import { disk } from "@/lib/media/testing/file-system"
import { type SignedIn, SignedInContext } from "@/lib/sync/hooks"
import { editorOn } from "@/lib/tools/testing/desk"
import { renderInApp } from "@/testing/render"

import { PageBackground } from "./PageBackground"

jest.mock("expo-file-system", () => require("@/lib/media/testing/file-system"))
jest.mock("expo-crypto", () => ({
  CryptoDigestAlgorithm: { SHA256: "sha256" },
  digest: async (name: string, bytes: Uint8Array) =>
    require("node:crypto").createHash(name).update(bytes).digest(),
}))
jest.mock("expo-image-picker", () => ({
  ...jest.requireActual("expo-image-picker"),
  requestCameraPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
}))
jest.mock("expo-linking", () => ({ openSettings: jest.fn() }))
jest.mock("expo-print", () => ({ printToFileAsync: jest.fn() }))
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }))

const SHOT = "file:///cache/camera/IMG_1.HEIC"
const photo = Uint8Array.from({ length: 40_000 }, (_, index) => index % 251)
const allowCamera = (granted: boolean) =>
  jest.mocked(ImagePicker.requestCameraPermissionsAsync).mockResolvedValue({ granted } as never)

let close = () => {}
afterEach(() => close())

function Background() {
  return <PageBackground page={usePage()} />
}

/** The editor's file sheets on a phone with no signal. */
async function openOffline() {
  const adapter = () => Promise.reject(new AxiosError("Network Error", "ERR_NETWORK"))
  const client = {
    user: { id: newId() },
    api: createApi({ serverUrl: "http://127.0.0.1", adapter }),
    status: createStore(() => ({ online: false, notes: {} })),
    cached: async () => [],
    on: () => () => {},
    onMessage: () => () => {},
    setMediaGate() {},
  } as unknown as SyncClient
  const editor = editorOn(new Site().device())
  editor.note.state.setState({ title: "基礎/配筋", pages: {} })
  const media = mediaLibraryOf(client)
  close = media.close
  await media.ready
  renderInApp(
    <SignedInContext value={{ client } as SignedIn}>
      <EditorContext value={editor}>
        <InsertSheet open onClose={() => {}} />
        <ExportSheet open onClose={() => {}} />
        <Transfers />
        <Background />
      </EditorContext>
    </SignedInContext>
  )
  return { editor, media }
}

test("a photo taken offline is kept whole, shown, and shared as a PDF made on the phone", async () => {
  disk.set(SHOT, photo)
  allowCamera(true)
  const assets = [{ uri: SHOT, fileName: "IMG_1.HEIC", width: 0, height: 0 }]
  jest.mocked(ImagePicker.launchCameraAsync).mockResolvedValue({ canceled: false, assets })
  jest
    .spyOn(Image, "loadAsync")
    .mockResolvedValue({ width: 1536, height: 2048, release() {} } as never)
  const { editor, media } = await openOffline()

  fireEvent.press(screen.getByText("Camera"))
  await screen.findByText("Saved on device, waiting to upload")
  disk.delete(SHOT)
  await waitFor(() =>
    expect(screen.UNSAFE_getByType(Image).props.source.uri).toMatch(
      /^file:\/\/\/documents\/.*\.HEIC$/
    )
  )
  expect(livePages(editor.replica.outline)[1]).toMatchObject({
    heightPt: 841.89,
    background: { type: "image" },
  })
  const sha256 = bytesToHex(hashOf(photo))
  await waitFor(() =>
    expect(Object.values(media.uploads.state.getState())).toMatchObject([{ sha256 }])
  )

  disk.set("file:///cache/print.pdf", Uint8Array.of(1))
  jest
    .mocked(printToFileAsync)
    .mockResolvedValue({ uri: "file:///cache/print.pdf", numberOfPages: 2 })
  fireEvent.press(screen.getByRole("button", { name: "Export" }))
  await waitFor(() => expect(shareAsync).toHaveBeenCalled())
  expect(jest.mocked(shareAsync).mock.calls[0]![0]).toBe("file:///cache/outgoing/基礎_配筋.pdf")
  const { html } = jest.mocked(printToFileAsync).mock.calls[0]![0]!
  expect(html!.match(/<section/g)).toHaveLength(2)
  expect(html).toContain(btoa(String.fromCharCode(...photo)))
})

test("a denied camera leads to the device's settings", async () => {
  allowCamera(false)
  await openOffline()
  fireEvent.press(screen.getByText("Camera"))
  fireEvent.press(await screen.findByRole("button", { name: "Open settings" }))
  await waitFor(() => expect(openSettings).toHaveBeenCalled())
})

test("a closed gate disables export and lets nothing out", async () => {
  await openOffline()
  await act(async () => useOutletBlock.setState("Blocked by policy"))
  expect(screen.getByRole("button", { name: "Export" })).toBeDisabled()
  expect(screen.getByRole("button", { name: "Print" })).toBeDisabled()
  const file = { name: "a.pdf", mimeType: "application/pdf", bytes: photo }
  await expect(handOver(file)).rejects.toThrow("Blocked by policy")
  await act(async () => useOutletBlock.setState(null))
})

test("each person's files are their own, and are read and hashed in ranges", async () => {
  const [mine, theirs] = [openFileStore("me"), openFileStore("them")]
  mine.write("folder", [{ name: "a", bytes: photo, contentType: "image/png" }])
  expect([await mine.list("folder"), await theirs.list("folder")]).toEqual([["a"], []])
  const read = (start: number, length: number) => mine.read("folder", "a", start, length)
  expect([...new Uint8Array(await read(252, 2))]).toEqual([1, 2])
  expect(await streamedSha256(photo.length, read)).toBe(await mine.sha256("folder", "a"))
  await mine.remove("folder")
  expect(await mine.find("folder", ["a"])).toEqual([undefined])
})

import { act, fireEvent, screen } from "@testing-library/react-native"

import { prompt } from "@/lib/ui/dialogs"
import { renderInApp } from "@/testing/render"

import { ReorderList } from "./ReorderList"
import { Slider } from "./Slider"

jest.mock("expo-router", () => ({ router: {} }))

const swipe = (label: string, actionName: "increment" | "decrement") =>
  fireEvent(screen.getByLabelText(label), "accessibilityAction", { nativeEvent: { actionName } })

test("a prompt whose save fails shows why and keeps the text", async () => {
  const submit = jest.fn().mockRejectedValueOnce({ code: "offline" }).mockResolvedValue(undefined)
  let answer: Promise<string | null> | undefined
  renderInApp(<></>)
  act(() => void (answer = prompt({ title: "New folder", label: "Name", submit })))

  fireEvent.changeText(screen.getByLabelText("Name"), "3F ")
  fireEvent.press(screen.getByRole("button", { name: "OK" }))
  await screen.findByText(/server can't be reached/)
  await act(async () => fireEvent.press(screen.getByRole("button", { name: "OK" })))
  expect(await answer).toBe("3F")
})

test("a screen reader can reorder rows, but not past an end", () => {
  const onMove = jest.fn()
  const same = (name: string) => name
  renderInApp(
    <ReorderList
      items={["A", "B"]}
      keyOf={same}
      nameOf={same}
      onMove={onMove}
      renderItem={(_, handle) => handle}
    />
  )
  swipe("Reorder A", "increment")
  swipe("Reorder A", "decrement")
  expect(onMove.mock.calls).toEqual([["A", 1, 0]])
})

test("a screen reader moves a slider in exact steps", () => {
  const onCommit = jest.fn()
  renderInApp(<Slider label="Opacity" value={0.2} min={0} max={1} step={0.1} onCommit={onCommit} />)
  swipe("Opacity", "increment")
  expect(onCommit.mock.calls).toEqual([[0.3]])
})

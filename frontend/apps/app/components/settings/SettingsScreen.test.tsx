import { act, fireEvent, screen } from "@testing-library/react-native"
import { Uniwind } from "uniwind"

import { followAppearance } from "@/lib/preferences/appearance"
import { homeFolder, renderOffline } from "@/testing/signed-in"

import { SettingsScreen } from "./SettingsScreen"

jest.mock("expo-router", () => ({ router: {} }))

test("signing out says what becomes of unsent work", async () => {
  const client = await renderOffline(<SettingsScreen />)
  await act(async () => void client.createNote({ folder: homeFolder, title: "Unsent" }))
  await screen.findByText("1 change is waiting to be sent.")
  fireEvent.press(screen.getByRole("button", { name: "Sign out" }))
  await screen.findByText(/They stay on this device, hidden from other people/)
  await act(async () => fireEvent.press(screen.getByRole("button", { name: "Cancel" })))
})

test("language and theme change at once", async () => {
  await followAppearance()
  await renderOffline(<SettingsScreen />)
  fireEvent.press(screen.getByRole("radio", { name: "日本語" }))
  fireEvent.press(await screen.findByRole("radio", { name: "ダーク" }))
  expect(screen.getByText("オフライン — 変更は端末に保存されます")).toBeOnTheScreen()
  expect(Uniwind.setTheme).toHaveBeenLastCalledWith("dark")
})

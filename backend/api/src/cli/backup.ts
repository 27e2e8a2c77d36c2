import { resolve } from "node:path"
import { backUp } from "../backup/backup"
import { restore } from "../backup/restore"
import { readSettings } from "../settings"
import { openBlobStore } from "../storage/open-store"
import { print } from "./terminal"
import { withDatabase } from "./with-database"

export async function backUpTo(folder: string): Promise<void> {
  const settings = readSettings(process.env)
  const [blobs, dir] = [openBlobStore(settings), resolve(folder)]
  const files = await withDatabase(settings, (_db, sql) => backUp(sql, blobs, dir))
  print(`Backed up the database and ${files} ${files === 1 ? "file" : "files"} to ${dir}`)
}

export async function restoreFrom(folder: string, options: { replace?: boolean }): Promise<void> {
  const settings = readSettings(process.env)
  const [blobs, dir] = [openBlobStore(settings), resolve(folder)]
  const manifest = await withDatabase(settings, (_db, sql) => restore(sql, blobs, dir, options))
  print(`Restored the backup of ${manifest.createdAt}`)
}

import { spawn } from "node:child_process"
import { randomUUID } from "node:crypto"
import { once } from "node:events"
import { mkdtemp, rm, writeFile } from "node:fs/promises"
import { type AddressInfo, createServer } from "node:net"
import { tmpdir } from "node:os"
import { join } from "node:path"
import { setTimeout as sleep } from "node:timers/promises"
import { CreateBucketCommand, S3Client } from "@aws-sdk/client-s3"
import type { Environment } from "../../settings"

const SERVICES = ["master", "volume", "filer", "s3"]

/** A real S3 store on loopback: SeaweedFS, whose `weed` program must be on PATH. */
export async function startSeaweed(): Promise<{ env: Environment; stop(): Promise<void> }> {
  const dir = await mkdtemp(join(tmpdir(), "sitenote-s3-"))
  const [accessKey, secretKey] = [randomUUID(), randomUUID()]
  const identity = { name: "test", credentials: [{ accessKey, secretKey }], actions: ["Admin"] }
  await writeFile(join(dir, "s3.json"), JSON.stringify({ identities: [identity] }))

  const ports = await freePorts(SERVICES.length * 2)
  const flags = [
    ...["dir=.", "ip=127.0.0.1", "ip.bind=127.0.0.1", "master.telemetry=false"],
    ...["master.volumeSizeLimitMB=1024", "volume.max=100", "volume.minFreeSpace=0"],
    ...["s3", "s3.config=s3.json", "s3.port.iceberg=0"],
    ...[`s3.localSocket=${dir}/s3.sock`, `filer.localSocket=${dir}/filer.sock`],
    ...SERVICES.flatMap((name, index) => [
      `${name}.port=${ports[index]}`,
      `${name}.port.grpc=${ports[index + SERVICES.length]}`,
    ]),
  ]
  const weed = spawn("weed", ["server", ...flags.map(flag => `-${flag}`)], {
    cwd: dir,
    stdio: "ignore",
  })
  await once(weed, "spawn").catch(() => Promise.reject(new Error("Put SeaweedFS's `weed` on PATH")))
  const stop = async () => {
    if (weed.kill("SIGKILL")) await once(weed, "exit")
    await rm(dir, { recursive: true, force: true })
  }

  const endpoint = `http://127.0.0.1:${ports[SERVICES.indexOf("s3")]}`
  const client = new S3Client({
    endpoint,
    region: "us-east-1",
    forcePathStyle: true,
    credentials: { accessKeyId: accessKey, secretAccessKey: secretKey },
  })
  for (let attempt = 1; ; attempt++) {
    try {
      await client.send(new CreateBucketCommand({ Bucket: "sitenote" }))
      break
    } catch (error) {
      if (attempt === 200 || weed.exitCode !== null) throw await stop().then(() => error)
      await sleep(250)
    }
  }
  const env = {
    S3_ENDPOINT: endpoint,
    S3_BUCKET: "sitenote",
    S3_ACCESS_KEY_ID: accessKey,
    S3_SECRET_ACCESS_KEY: secretKey,
  }
  return { env, stop }
}

async function freePorts(count: number): Promise<number[]> {
  const servers = Array.from({ length: count }, () => createServer().listen(0, "127.0.0.1"))
  await Promise.all(servers.map(server => once(server, "listening")))
  const ports = servers.map(server => (server.address() as AddressInfo).port)
  await Promise.all(servers.map(server => once(server.close(), "close")))
  return ports
}

#!/usr/bin/env node
import { Command } from "commander"
import { version } from "../package.json"
import { OperatorError } from "./operator-error"

const program = new Command("sitenote")
  .description("Runs and looks after a Construction Site Note server.")
  .version(version)

// Each command is loaded when it is called, so that the short ones start quickly.
program
  .command("start")
  .description("serve the API, the socket and the browser app")
  .option("--lan", "listen on every interface, so that a phone on this network can connect")
  .action(async options => (await import("./cli/start")).start(options))

program
  .command("token")
  .description("print a bearer token for scripts, valid for two hours")
  .argument("<email>", "whose rights the token has")
  .action(async email => (await import("./cli/token")).printToken(email))

program
  .command("backup")
  .description("copy the database and every file; the server may be running")
  .argument("<folder>", "a new or empty folder")
  .action(async folder => (await import("./cli/backup")).backUpTo(folder))

program
  .command("restore")
  .description("put a backup in place; every node must be stopped")
  .argument("<folder>", "a folder written by `backup`")
  .option("--replace", "overwrite a database that is not empty")
  .action(async (folder, options) => (await import("./cli/backup")).restoreFrom(folder, options))

program
  .command("org")
  .description("manage organizations")
  .command("create")
  .description("add an organization and its first admin; a secret is read from OIDC_CLIENT_SECRET")
  .requiredOption("--name <name>", "the company's name")
  .requiredOption("--issuer <url>", "the issuer of its OpenID Connect directory")
  .requiredOption("--client-id <id>", "the app's client id in that directory")
  .requiredOption("--admin-subject <sub>", "the first admin's `sub` claim")
  .requiredOption("--admin-email <email>", "the first admin's email address")
  .action(async options => (await import("./cli/organization")).addOrganization(options))

try {
  await program.parseAsync()
} catch (error) {
  if (!(error instanceof OperatorError)) throw error
  program.error(error.message)
}

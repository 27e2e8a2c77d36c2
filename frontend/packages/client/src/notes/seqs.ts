import type { LoggedEvent } from "@sitenote/notebook/model/events"
import type { Seqs } from "@sitenote/notebook/protocol/frames"

export const START: Seqs = { shared: 0, private: 0 }

export const covers = (mine: Seqs, other: Seqs): boolean =>
  mine.shared >= other.shared && mine.private >= other.private

export const logName = (event: LoggedEvent): keyof Seqs => (event.private ? "private" : "shared")

export const isAfter = (event: LoggedEvent, seqs: Seqs): boolean => event.seq > seqs[logName(event)]

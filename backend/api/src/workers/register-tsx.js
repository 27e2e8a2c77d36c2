// `--import tsx` does nothing in a worker thread, so a thread run from source imports this instead.
import { register } from "tsx/esm/api"

register()

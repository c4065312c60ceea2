// Runs the server's Python with the given arguments, for the scripts of package.json.
import { forwardSignals, spawnPython, waitForExit } from './processes'

const python = spawnPython(process.argv.slice(2))
forwardSignals(python)
void waitForExit(python).then((exitCode) => process.exit(exitCode))

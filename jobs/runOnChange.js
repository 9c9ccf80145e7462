import reportFailure from './reportFailure'

/** Runs a job whenever one of the stores changes. Returns a function that stops that. */
export default function runOnChange(stores, job) {
  const stops = stores.map((store) => store.subscribe(() => job().catch(reportFailure)))
  return () => stops.forEach((stop) => stop())
}

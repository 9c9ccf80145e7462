// UNBUILT
export async function syncJournal() {}

export function watchSync() {
  return () => {}
}

export async function retrySync() {}

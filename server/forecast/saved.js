export async function readForecast(db, cell, period) {
  const { rows } = await db.query(
    'select hours, fetched_at from forecasts where cell = $1 and period = $2',
    [cell.key, period.key]
  )
  return rows[0] ? { fetchedAt: rows[0].fetched_at.getTime(), hours: rows[0].hours } : null
}

export async function saveForecast(db, cell, period, { fetchedAt, hours }) {
  await db.query(
    `insert into forecasts (cell, period, hours, fetched_at) values ($1, $2, $3, $4)
     on conflict (cell, period) do update set hours = $3, fetched_at = $4`,
    [cell.key, period.key, JSON.stringify(hours), new Date(fetchedAt)]
  )
}

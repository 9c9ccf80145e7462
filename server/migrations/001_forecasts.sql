-- Up Migration

create table forecasts (
  cell text not null,
  -- 'current' for the days around now, or the first and last date of an older stretch
  period text not null,
  hours jsonb not null,
  fetched_at timestamptz not null,
  primary key (cell, period)
);

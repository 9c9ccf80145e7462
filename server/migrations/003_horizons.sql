-- Up Migration

create table horizons (
  -- Names the archive, so that a new one is never answered from the old one's rows
  terrain text not null,
  position text not null,
  elevation_m real not null,
  elevations_deg real[] not null,
  fetched_at timestamptz not null,
  primary key (terrain, position)
);

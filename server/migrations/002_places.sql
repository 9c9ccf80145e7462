-- Up Migration

create extension if not exists cube;

-- A region of a country, under GeoNames' code for it, such as 'US.TX'.
create table areas (
  code text primary key,
  region text,
  country text,
  -- what someone may type after a name to mean this area
  terms tsvector not null
);

create index on areas using gin (terms) with (fastupdate = off);

create table places (
  id integer primary key,
  name text not null,
  kind text not null,
  area text not null,
  lat double precision not null,
  lon double precision not null,
  timezone text not null,
  -- how well known it is, on the scale of log10(population)
  fame real not null,
  -- its point on a unit sphere, for the towns that a position can be named after
  town_point cube
);

create index on places using gist (town_point) where town_point is not null;

-- One row for each name of a place. It repeats the area and the whole part of the fame, so that a
-- search can choose its candidates before any join.
create table place_names (
  key text collate "C" not null,
  place_id integer not null,
  is_main boolean not null,
  area text not null,
  tier smallint not null
);

create index on place_names (key);
create index on place_names (tier, key);

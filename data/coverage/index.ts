// Metro evaluates a file on its first `require`, so none of these costs anything at start-up.

export function readAreasFile(): unknown {
  return require('./areas.json');
}

export function readCountriesFile(): unknown {
  return require('./countries.json');
}

export function readCoastFile(): unknown {
  return require('./coast.json');
}

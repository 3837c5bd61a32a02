declare module 'world-atlas/land-10m.json' {
  import type { GeometryCollection, Topology } from 'topojson-specification';

  const topology: Topology<{ land: GeometryCollection }>;
  export default topology;
}

declare module 'world-atlas/land-50m.json' {
  export { default } from 'world-atlas/land-10m.json';
}

// `astronomia` ships no types for its data. Each series maps a power of time to coefficient rows.

declare module 'astronomia/data/elpMppDeFull' {
  const data: Record<'L' | 'B' | 'R', Record<string, number[][]>> & { W1: number[] };
  export default data;
}

declare module 'astronomia/data/vsop87Dearth' {
  const data: Record<'L' | 'B' | 'R', Record<string, number[][]>>;
  export default data;
}

/** The Earth is drawn as seen from space, so its colours are the same in both themes. */
export const GLOBE_COLORS = {
  seaLit: '#1D3C78',
  seaShaded: '#0A1433',
  land: '#56638F',
  outline: '#3D5AA0',
};

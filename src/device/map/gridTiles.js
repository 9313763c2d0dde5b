import darkGridTile from '../../../assets/tiles/grid-dark.png';
import lightGridTile from '../../../assets/tiles/grid-light.png';

/** By theme name: asset modules in the app, and data URLs in the Android page. */
export const GRID_TILES = { dark: darkGridTile, light: lightGridTile };

/* The variables come from theme/mapColors.js and domain/map/markerLayout.js. */

@font-face {
  font-family: Geist;
  src: url('@expo-google-fonts/geist/600SemiBold/Geist_600SemiBold.ttf');
}

@font-face {
  font-family: 'Geist Mono';
  src: url('@expo-google-fonts/geist-mono/500Medium/GeistMono_500Medium.ttf');
}

html,
body,
#map {
  height: 100%;
  margin: 0;
  background: var(--background);
  outline: none;
  user-select: none;
}

/* Zoomed out, the view can reach past the top of the world. */
#map.world-zoom {
  background: var(--sea);
}

/* Leaflet adds the colours of tiles that overlap at a fractional zoom, which draws white seams. */
#map .grid img {
  mix-blend-mode: normal;
}

.leaflet-marker-icon.icon,
.marker,
.disc {
  display: flex;
  flex: none;
  align-items: center;
  justify-content: center;
}

.marker {
  width: 100%;
  height: 100%;
  padding: 0;
  border: 0;
  background: none;
  font:
    var(--labelFontSize) / var(--labelHeight) Geist,
    sans-serif;
}

.marker:active {
  opacity: 0.7;
}

.disc {
  box-sizing: border-box;
  width: var(--pinSize);
  height: var(--pinSize);
  border: var(--outlineWidth) solid var(--background);
  border-radius: 50%;
}

.selected .disc {
  width: var(--selectedPinSize);
  height: var(--selectedPinSize);
  border-color: var(--label);
}

.place {
  --icon: var(--placeIcon);
  background: var(--place);
}

.restaurant {
  --icon: var(--restaurantIcon);
  background: var(--restaurant);
}

.place::before,
.restaurant::before {
  content: '';
  width: var(--iconSize);
  height: var(--iconSize);
  background: var(--pinIcon);
  -webkit-mask: var(--icon) center / contain;
}

.cluster {
  width: var(--clusterSize);
  height: var(--clusterSize);
  background: var(--cluster);
  color: var(--clusterText);
  font-size: var(--clusterFontSize);
}

.marker-label {
  --offset: calc(50% + var(--labelDistance));
  position: absolute;
  box-sizing: border-box;
  max-width: var(--labelMaxWidth);
  padding: 0 2px;
  overflow: hidden;
  color: var(--label);
  text-overflow: ellipsis;
  white-space: nowrap;
  text-shadow:
    1px 1px 1px var(--background),
    1px -1px 1px var(--background),
    -1px 1px 1px var(--background),
    -1px -1px 1px var(--background);
}

.below {
  top: var(--offset);
}

.above {
  bottom: var(--offset);
}

.right {
  left: var(--offset);
}

.left {
  right: var(--offset);
}

.ring {
  fill: none;
  stroke: var(--ring);
  stroke-width: 1px;
  stroke-dasharray: var(--ringDashLength);
  stroke-linecap: butt;
}

.ring.filled {
  fill: var(--ringFill);
  fill-opacity: 1;
}

.ring-label {
  padding: 0 6px;
  border-radius: var(--labelHeight);
  background: var(--background);
  color: var(--ringLabel);
  font:
    var(--ringLabelFontSize) / var(--labelHeight) 'Geist Mono',
    monospace;
  letter-spacing: 0.1em;
  text-transform: uppercase;
  white-space: nowrap;
}

.position {
  box-sizing: border-box;
  width: var(--positionDotSize);
  height: var(--positionDotSize);
  border: 3px solid var(--positionOutline);
  border-radius: 50%;
  background: var(--position);
  box-shadow: 0 0 0 calc((var(--positionHaloSize) - var(--positionDotSize)) / 2) var(--positionHalo);
}

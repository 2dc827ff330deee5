/**
 * Replaces Google Maps, which cannot run without an API key. It never becomes
 * ready, so screens/map/ draws the coverage with SVG.
 */
const UnavailableMapView = () => null;

export default UnavailableMapView;

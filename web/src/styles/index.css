/* The colours are custom properties that useColorScheme sets from the app's tokens. */
@import './base.css';
@import './layout.css';
@import './controls.css';
@import './surfaces.css';
@import './tables.css';
@import './pages.css';
@import './home.css';
@import './print.css';

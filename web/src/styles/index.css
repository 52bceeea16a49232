/* The colours are custom properties that useColorScheme sets from the app's tokens. */
@import './base.css';
@import './site.css';
@import './layout.css';
@import './buttons.css';
@import './forms.css';
@import './cards.css';
@import './feedback.css';
@import './dialogs.css';
@import './tables.css';
@import './boardGrid.css';
@import './calendar.css';
@import './statement.css';
@import './pages.css';
@import './home.css';
@import './print.css';

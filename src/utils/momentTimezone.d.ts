// The package's build without zone data has no type declarations of its own.
declare module 'moment-timezone/moment-timezone' {
  import moment from 'moment-timezone';

  export default moment;
}

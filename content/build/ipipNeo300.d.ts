declare module '@alheimsins/b5-costa-mccrae-300-ipip-neo-pi-r' {
  export { getItems } from '@bigfive-org/questions';
}

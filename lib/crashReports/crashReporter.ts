export { crashReporter } from './crashReporter.web';

import './bundles';
import './nativeProjects';

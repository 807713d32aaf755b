import '@expo/metro-runtime';
import './global.css';

import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import type { ReactElement } from 'react';

import { preloadAppFonts } from '@/components/shell/useAppFonts';
import { provideServices, type AppServices } from '@/lib/services';
import { loadStores } from '@/store/useLaunchStore';

const routes = require.context('./app', true, /\.tsx$/);

function App(): ReactElement {
  return <ExpoRoot context={routes} />;
}

export function startApp(services: AppServices): void {
  provideServices(services);
  // Both run while the router starts.
  preloadAppFonts();
  void loadStores();
  registerRootComponent(App);
}

import { chromium } from '@playwright/test';
import { findBrowser } from '../../scripts/findBrowser.js';

export const launchOptions = {
  executablePath: findBrowser(),
  args: ['--disable-quic', '--disable-background-networking', '--disable-component-update'],
};

export const launchBrowser = () => chromium.launch(launchOptions);

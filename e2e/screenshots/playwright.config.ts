import { defineConfig } from '@playwright/test';
import suite from '../../playwright.config';

export default defineConfig({ ...suite, testDir: '.', testMatch: 'readme.ts', workers: 1 });

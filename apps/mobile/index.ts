import { registerRootComponent } from 'expo';
import { z } from 'zod';
import { App } from './src/App';

// The page's security policy forbids the code that zod would otherwise compile.
z.config({ jitless: true });
registerRootComponent(App);

// The browser entry. A wide window shows the workbench, whose iframe loads this entry again.
import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';

import { createPreviewApp } from './previewApp';
import { Workbench } from './workbench/Workbench';
import './phone.css';

const WORKBENCH_MIN_WIDTH = 720;

if (window.innerWidth >= WORKBENCH_MIN_WIDTH) {
  registerRootComponent(Workbench);
} else {
  createPreviewApp().then(registerRootComponent);
}

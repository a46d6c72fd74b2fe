import { rm } from 'node:fs/promises';
import type { TestProject } from 'vitest/node';

import { exportPreview } from '../../../dev/preview/export-preview';

export default async function providePreview(project: TestProject) {
  const previewDirectory = await exportPreview();
  project.provide('previewDirectory', previewDirectory);
  return () => rm(previewDirectory, { recursive: true });
}

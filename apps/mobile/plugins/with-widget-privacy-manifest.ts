import { withXcodeProject, type ConfigPlugin } from 'expo/config-plugins';

const WIDGET_TARGET_NAME = 'ExpoWidgetsTarget';
const MANIFEST_FILE_NAME = 'PrivacyInfo.xcprivacy';

/** The methods of the untyped `xcode` package that this plugin calls. */
interface XcodeProject {
  findTargetKey(targetName: string): string | null;
  generateUuid(): string;
  buildPhase(name: string, targetId: string): string | undefined;
  pbxFileReferenceSection(): Record<string, { name?: string }>;
  addBuildPhase(filePaths: string[], type: string, name: string, targetId: string): void;
  addToPbxBuildFileSection(buildFile: object): void;
  addToPbxResourcesBuildPhase(buildFile: object): void;
}

/**
 * Bundles the app's privacy manifest with the widget extension too. Apple requires one in every
 * executable bundle that reads UserDefaults.
 */
const withWidgetPrivacyManifest: ConfigPlugin = (config) =>
  withXcodeProject(config, (projectConfig) => {
    const project = projectConfig.modResults as XcodeProject;
    const targetId = project.findTargetKey(WIDGET_TARGET_NAME);
    const fileReferenceId = Object.entries(project.pbxFileReferenceSection()).find(([, file]) =>
      file.name?.includes(MANIFEST_FILE_NAME),
    )?.[0];
    if (!targetId || !fileReferenceId) {
      throw new Error(`Xcode project lacks ${WIDGET_TARGET_NAME} or ${MANIFEST_FILE_NAME}`);
    }
    const isAlreadyApplied = project.buildPhase('Resources', targetId) !== undefined;
    if (isAlreadyApplied) return projectConfig;

    const buildFile = {
      uuid: project.generateUuid(),
      fileRef: fileReferenceId,
      basename: MANIFEST_FILE_NAME,
      group: 'Resources',
      target: targetId,
    };
    project.addBuildPhase([], 'PBXResourcesBuildPhase', 'Resources', targetId);
    project.addToPbxBuildFileSection(buildFile);
    project.addToPbxResourcesBuildPhase(buildFile);
    return projectConfig;
  });

export default withWidgetPrivacyManifest;

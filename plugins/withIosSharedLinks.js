const fs = require('node:fs/promises');
const path = require('node:path');

const { withFinalizedMod } = require('expo/config-plugins');

const { insertCode } = require('./insertCode');

const ANCHOR = 'for (index, attachment) in (attachments).enumerated()';

const PREFER_LINK_CODE = `\
      // The loop below forwards only the last attachment's type, which can be a link's cover art.
      let linkAttachments = attachments.filter { (candidate: NSItemProvider) -> Bool in
        return candidate.hasItemConformingToTypeIdentifier(UTType.url.identifier)
          && !candidate.hasItemConformingToTypeIdentifier(UTType.fileURL.identifier)
          && !candidate.hasItemConformingToTypeIdentifier(UTType.image.identifier)
      }
      if attachments.count > 1, let linkAttachment = linkAttachments.first {
        await handleUrl(content: content, attachment: linkAttachment, index: attachments.count - 1)
        return
      }`;

/** Makes the generated share extension keep a link that comes with an image, text or a vCard. */
function withIosSharedLinks(config) {
  // A finalized mod runs after expo-share-intent has written the extension.
  return withFinalizedMod(config, [
    'ios',
    async (modConfig) => {
      const { platformProjectRoot } = modConfig.modRequest;
      const fileName = path.join(
        platformProjectRoot,
        'SavetoFindling',
        'ShareViewController.swift',
      );
      const source = await fs.readFile(fileName, 'utf8');
      const patchedSource = insertCode({
        source,
        anchor: ANCHOR,
        code: PREFER_LINK_CODE,
        fileName,
      });
      await fs.writeFile(fileName, patchedSource);
      return modConfig;
    },
  ]);
}

module.exports = { withIosSharedLinks };

const fs = require('node:fs/promises');
const path = require('node:path');

const { withFinalizedMod } = require('expo/config-plugins');

const { insertCode } = require('./insertCode');

const PREFER_LINK_CODE = `\
      // The loop below forwards only the last attachment's type, which can be a link's cover art.
      let linkAttachments = attachments.filter { (candidate: NSItemProvider) -> Bool in
        return candidate.hasItemConformingToTypeIdentifier(UTType.url.identifier)
          && !candidate.hasItemConformingToTypeIdentifier(UTType.fileURL.identifier)
          && !candidate.hasItemConformingToTypeIdentifier(UTType.image.identifier)
      }
      if attachments.count > 1, let linkAttachment = linkAttachments.first {
        let textAttachments = attachments.filter { (candidate: NSItemProvider) -> Bool in
          return candidate.hasItemConformingToTypeIdentifier(UTType.plainText.identifier)
        }
        if let textAttachment = textAttachments.first,
          let text = try? await textAttachment.loadItem(forTypeIdentifier: UTType.plainText.identifier) as? String,
          let link = try? await linkAttachment.loadItem(forTypeIdentifier: UTType.url.identifier) as? URL
        {
          let fullText = text.contains(link.absoluteString) ? text : text + "\\n" + link.absoluteString
          let userDefaults = UserDefaults(suiteName: self.hostAppGroupIdentifier)
          userDefaults?.set([fullText], forKey: self.sharedKey)
          userDefaults?.synchronize()
          self.redirectToHostApp(type: .text)
          return
        }
        await handleUrl(content: content, attachment: linkAttachment, index: attachments.count - 1)
        return
      }`;

const AWAIT_IMAGES_CODE = `\
          // Images load in parallel, so the one that finishes last takes the last image's index.
          self.finishedImageCount += 1
          let allAttachments = content.attachments ?? []
          let imageIndexes = allAttachments.indices.filter { (candidate: Int) -> Bool in
            return allAttachments[candidate].hasItemConformingToTypeIdentifier(UTType.image.identifier)
          }
          if self.finishedImageCount < imageIndexes.count { return }
          let index = imageIndexes.last ?? 0`;

const INSERTIONS = [
  { anchor: 'var sharedMedia:', code: '  var finishedImageCount = 0' },
  { anchor: 'for (index, attachment) in (attachments).enumerated()', code: PREFER_LINK_CODE },
  { anchor: 'If this is the last item, save imagesData', code: AWAIT_IMAGES_CODE },
];

/** Makes the generated share extension forward a link with its text, and every shared image. */
function withIosShareExtension(config) {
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
      let source = await fs.readFile(fileName, 'utf8');
      for (const insertion of INSERTIONS) source = insertCode({ ...insertion, source, fileName });
      await fs.writeFile(fileName, source);
      return modConfig;
    },
  ]);
}

module.exports = { withIosShareExtension };

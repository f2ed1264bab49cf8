import { t } from '@lingui/core/macro';

export const privacyArticle = () => ({
  id: 'privacy',
  title: t`Privacy`,
  summary: t`What stays on this device, and what leaves it`,
  icon: 'lock-closed-outline',
  sections: {
    [t`On this device`]: [
      t`Your diary is stored on this device. There is no account, and the app has no adverts, analytics or tracking.`,
    ],
    [t`The two things that are sent`]: [
      t`When you tap Parse while online, the text of that meal goes to the app’s server, which may pass it to a language model to be split into foods. “Parse on this device only”, in Settings, turns that off.`,
      t`When you send feedback, the developer gets your text, the mood if you chose one, the screen’s name, the app’s version, the time and a random number for that message. Nothing from your diary is attached.`,
      t`Neither carries a name or an identifier of you or your phone. As with any connection, the server sees your internet address. So does a website whose link you open.`,
    ],
    [t`Backups`]: [
      t`Nobody else has a copy of your diary, so removing the app removes it. A backup file holds the whole diary and is not encrypted: whoever has the file can read it. It goes only where you send it.`,
      t`On Android, the diary is left out of the automatic cloud backup, though a direct transfer to a new phone may include it. An iPhone’s own backup, to iCloud or a computer, includes the diary.`,
      t`In a web browser, the diary is kept with that site’s data, and clearing the data erases it.`,
    ],
  },
  links: [],
});

import { i18n } from '@lingui/core';
import { compileMessage } from '@lingui/message-utils/compileMessage';

// The English in the code works from the first moment, with no catalogue. Each message is compiled when first shown.

const compiled = new Map();

i18n.setMessagesCompiler((message) => {
  if (!compiled.has(message)) compiled.set(message, compileMessage(message));
  return compiled.get(message);
});
i18n.loadAndActivate({ locale: 'en', messages: {} });

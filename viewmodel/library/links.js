import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { showWebPage } from '../../model/device/webPages';
import { hostOf } from '../../model/diary/webAddress.js';
import { showNotice } from '../common/notice.js';
import { isWorthTrying, onReconnect, useIsOnline } from '../common/online.js';

const offline = () => t`You are offline. This link needs an internet connection.`;
const notHttps = () => t`Only secure (https) pages open here.`;
const notLoaded = () => t`This page could not be loaded.`;

export const useOpenLink = () => {
  const navigation = useNavigation();
  return (address) => {
    if (!hostOf(address)) showNotice(notHttps());
    else if (!isWorthTrying()) showNotice(offline());
    else showWebPage(address, (url) => navigation.navigate('Browser', { url }));
  };
};

const FOR_PEOPLE = /^(http|mailto|tel|sms):/i;

/** Pages make blank and hidden frames of their own. Android calls every frame the top one, so there the address tells. */
const wasTapped = ({ url, isTopFrame }) =>
  Platform.OS === 'android' ? FOR_PEOPLE.test(url) : isTopFrame && url !== 'about:blank';

const allows = (request) => {
  if (hostOf(request.url)) return true;
  if (wasTapped(request)) showNotice(notHttps());
  return false;
};

/** The in-app browser's state. While there is a `problem`, that is shown in place of the page. */
export const useBrowser = (firstUrl) => {
  const online = useIsOnline();
  const [page, setPage] = useState({ url: firstUrl, canGoBack: false });
  const [failed, setFailed] = useState(false);
  useEffect(() => onReconnect(() => setFailed(false)), []);
  const secure = hostOf(firstUrl) != null;
  return {
    host: hostOf(page.url) ?? hostOf(firstUrl),
    canGoBack: page.canGoBack,
    problem: secure ? failed && (online ? notLoaded() : offline()) : notHttps(),
    retry: secure ? () => setFailed(false) : null,
    allows,
    follow: ({ url, canGoBack }) => setPage({ url, canGoBack }),
    fail: () => setFailed(true),
  };
};

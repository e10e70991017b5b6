import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { useEffect, useState } from 'react';
import { ABOUT_KEY } from '../constants/storageKeys';
import { useReader } from './api';

const showStoredThenFresh = async (api, show) => {
  const stored = await AsyncStorage.getItem(ABOUT_KEY);
  if (stored) show(JSON.parse(stored));
  const about = await api.get('about');
  show(about);
  await AsyncStorage.setItem(ABOUT_KEY, JSON.stringify(about));
};

/**
 * The app's name and version, with the gym's name and contact as last heard. It is kept apart from
 * a member's cache, since it is needed signed out and offline too.
 */
export const useAbout = () => {
  const api = useReader();
  const [gym, setGym] = useState(null);

  useEffect(() => {
    // Every text that uses these has words for when they are not known.
    showStoredThenFresh(api, setGym).catch(() => {});
  }, [api]);

  return { ...gym, appName: Constants.expoConfig?.name, version: Constants.expoConfig?.version };
};

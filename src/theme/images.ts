import type { ImageRequireSource } from 'react-native';

export const coachImage: ImageRequireSource = require('../../assets/images/coach-road.jpg');

/** A vertical gradient from transparent to the colour `imageScrim`. */
export const scrimImage: ImageRequireSource = require('../../assets/images/scrim.png');

import burgerUrl from './burger.svg';
import cakeUrl from './cake.svg';
import chickenUrl from './chicken.svg';
import coffeeUrl from './coffee.svg';
import donutUrl from './donut.svg';
import iceCreamUrl from './iceCream.svg';
import latteUrl from './latte.svg';
import pizzaUrl from './pizza.svg';
import popcornUrl from './popcorn.svg';

export const ILLUSTRATIONS = {
  burger: { url: burgerUrl, frameColor: '#CDE8B5' },
  cake: { url: cakeUrl, frameColor: '#FFC7D3' },
  chicken: { url: chickenUrl, frameColor: '#FFE08F' },
  coffee: { url: coffeeUrl, frameColor: '#A9E3D4' },
  donut: { url: donutUrl, frameColor: '#B9E4F7' },
  iceCream: { url: iceCreamUrl, frameColor: '#DDD0FA' },
  latte: { url: latteUrl, frameColor: '#EFDCC3' },
  pizza: { url: pizzaUrl, frameColor: '#FFCDB0' },
  popcorn: { url: popcornUrl, frameColor: '#C4CFFB' },
};

export type IllustrationName = keyof typeof ILLUSTRATIONS;

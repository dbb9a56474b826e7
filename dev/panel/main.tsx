import { createRoot } from 'react-dom/client';

import { drawCouponImage } from '../samples/drawCouponImage';
import { PreviewPage } from './PreviewPage';

const root = createRoot(document.getElementById('root')!);

window.drawCouponImage = drawCouponImage;
window.addEventListener('phonestart', event => {
  root.render(<PreviewPage phone={event.detail} />);
});
root.render(<PreviewPage phone={null} />);

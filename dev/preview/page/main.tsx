import { createRoot } from 'react-dom/client';
import { connectToDevServer } from '../devConnection';
import { PreviewPage } from './PreviewPage';

const connection = await connectToDevServer();
createRoot(document.getElementById('root') as HTMLElement).render(
  <PreviewPage connection={connection} />,
);

import { readDesk } from '../../desk';
import { mount } from '../mount';
import { DevPage } from './DevPage';
import './panel.css';

readDesk().then(desk => mount(<DevPage firstDesk={desk} />));

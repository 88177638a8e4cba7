import {createPlaywrightConfig} from './support/config';

export default createPlaywrightConfig({AMAZON_RATE_LIMIT_FACTOR: '1000'});

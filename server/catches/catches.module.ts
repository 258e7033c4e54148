import {Global, Module} from '@nestjs/common';
import {WeatherModule} from '../weather/weather.module';
import {CatchesController} from './catches.controller';
import {CatchesService} from './catches.service';
import {CatchLifecycleService} from './catchLifecycle.service';
import {CatchMediaController} from './catchMedia.controller';
import {CatchUploadService} from './catchUpload.service';
import {CatchWeatherService} from './catchWeather.service';
import {MeasurementWaiterService} from './measurementWaiter.service';
import {MeasuringService} from './measuring.service';
import {MediaRemovalService} from './mediaRemoval.service';

@Global()
@Module({
  imports: [WeatherModule],
  controllers: [CatchesController, CatchMediaController],
  providers: [
    CatchesService,
    CatchLifecycleService,
    CatchUploadService,
    CatchWeatherService,
    MeasurementWaiterService,
    MeasuringService,
    MediaRemovalService,
  ],
  exports: [CatchLifecycleService],
})
export class CatchesModule {}

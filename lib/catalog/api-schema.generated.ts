// Generated from server/openapi.json by `npm run generate:api`. Do not edit.

export interface paths {
  '/stations': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /**
     * List Stations
     * @description Every radio station, in catalog order.
     */
    get: operations['list_stations'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/channels': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /**
     * List Channels
     * @description Every TV channel and YouTube link, sorted by `order`.
     */
    get: operations['list_channels'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/horoscope': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /**
     * List Horoscopes
     * @description The twelve readings of one date, from Mesha to Meena.
     */
    get: operations['list_horoscopes'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/health': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /**
     * Get Health
     * @description Succeeds when the database answers and both catalogs are loaded.
     */
    get: operations['get_health'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
}
export type webhooks = Record<string, never>;
export interface components {
  schemas: {
    /** Channel */
    Channel: {
      /** Id */
      id: string;
      /**
       * Names
       * @description The name in each app language, by language code.
       */
      names: {
        [key: string]: string;
      };
      /**
       * Group
       * @enum {string}
       */
      group: 'national' | 'regional' | 'external';
      /**
       * Language
       * @description ISO 639 code of the broadcast language.
       */
      language: string;
      /**
       * Streamurl
       * @description HLS address; null in the external group.
       */
      streamUrl: string | null;
      /**
       * Externalurl
       * @description YouTube address; null outside the external group.
       */
      externalUrl: string | null;
      /**
       * Order
       * @description Ascending sort key.
       */
      order: number;
    };
    /** ErrorDetail */
    ErrorDetail: {
      /** Detail */
      detail: string;
    };
    /** HTTPValidationError */
    HTTPValidationError: {
      /** Detail */
      detail?: components['schemas']['ValidationError'][];
    };
    /** Health */
    Health: {
      /**
       * Status
       * @constant
       */
      status: 'ok';
    };
    /** Horoscope */
    Horoscope: {
      /**
       * Date
       * Format: date
       */
      date: string;
      /**
       * Language
       * @enum {string}
       */
      language:
        'en' | 'hi' | 'te' | 'ta' | 'kn' | 'ml' | 'bn' | 'mr' | 'gu' | 'pa' | 'or' | 'as' | 'ur';
      /**
       * Rashi
       * @description 0 is Mesha and 11 is Meena.
       */
      rashi: number;
      /** Text */
      text: string;
    };
    /** Station */
    Station: {
      /** Id */
      id: string;
      /** Name */
      name: string;
      /**
       * Language
       * @description ISO 639 code of the main broadcast language.
       */
      language: string;
      /**
       * Region
       * @description ISO 3166-2:IN code, or `national`.
       */
      region: string;
      /** Streamurl */
      streamUrl: string;
    };
    /** ValidationError */
    ValidationError: {
      /** Location */
      loc: (string | number)[];
      /** Message */
      msg: string;
      /** Error Type */
      type: string;
      /** Input */
      input?: unknown;
      /** Context */
      ctx?: Record<string, never>;
    };
  };
  responses: never;
  parameters: never;
  requestBodies: never;
  headers: never;
  pathItems: never;
}
export type $defs = Record<string, never>;
export interface operations {
  list_stations: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Station'][];
        };
      };
      /** @description `If-None-Match` names the current ETag. */
      304: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description The data is unavailable. Retry later. */
      503: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorDetail'];
        };
      };
    };
  };
  list_channels: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Channel'][];
        };
      };
      /** @description `If-None-Match` names the current ETag. */
      304: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description The data is unavailable. Retry later. */
      503: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorDetail'];
        };
      };
    };
  };
  list_horoscopes: {
    parameters: {
      query: {
        lang:
          'en' | 'hi' | 'te' | 'ta' | 'kn' | 'ml' | 'bn' | 'mr' | 'gu' | 'pa' | 'or' | 'as' | 'ur';
        /** @description A date in IST, from 1950-01-01 to 2050-12-31. */
        date: string;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Horoscope'][];
        };
      };
      /** @description `If-None-Match` names the current ETag. */
      304: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description Validation Error */
      422: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['HTTPValidationError'];
        };
      };
      /** @description The data is unavailable. Retry later. */
      503: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorDetail'];
        };
      };
    };
  };
  get_health: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Health'];
        };
      };
      /** @description The data is unavailable. Retry later. */
      503: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorDetail'];
        };
      };
    };
  };
}

-- People in the United States start with Fahrenheit, as new users there do.
update users set units = '{"temperatureUnit": "°F"}' || units
where provider_id in (select id from providers where country = 'US');

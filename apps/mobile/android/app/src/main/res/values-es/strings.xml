<resources>
  <string name="health_privacy_title">Cómo usa Mendalong sus datos de salud</string>
  <string name="health_privacy_body">Si usted lo permite, Mendalong lee sus pasos, sueño, pulso, presión arterial, peso, glucosa, temperatura y oxígeno de Health Connect mientras la aplicación está abierta. Solo lee los días de su atención y no escribe nada allí.\n\nLas mediciones se envían cifradas a su centro y pasan a formar parte de su historial. Pueden verlas su equipo de atención y los familiares y cuidadores que usted invite. No se venden ni se usan para publicidad.\n\nPuede dejar de compartirlas cuando quiera, en Cuenta, Dispositivos, o en Health Connect. Para que se borren sus datos, solicite su eliminación en Cuenta.</string>
  <string name="health_privacy_policy">Leer la política de privacidad</string>
  <string name="health_privacy_close">Cerrar</string>
</resources>

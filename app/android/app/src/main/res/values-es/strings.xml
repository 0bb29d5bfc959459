<resources>
    <string name="sos_accessibility_label">Botón SOS de Gatefold</string>
    <string name="sos_accessibility_description">Envía un SOS a tu equipo de seguridad cuando pulsas Bajar volumen de la forma que elegiste en Gatefold. La pantalla debe estar encendida; puede estar bloqueada. Gatefold no usa este servicio para nada más y no puede ver tu pantalla.</string>
    <string name="sos_status_channel">Estado de tu SOS</string>
    <string name="sos_queued_title">SOS: aún no entregado</string>
    <string name="sos_queued_text">Gatefold sigue intentándolo. Llama para pedir ayuda si puedes.</string>
    <string name="sos_delivered_title">SOS: alerta enviada</string>
    <string name="sos_delivered_text">Toca para ver quién responde.</string>
    <string name="sos_dial_action">Llamar para pedir ayuda</string>
    <string name="alarm_channel">Alertas SOS</string>
    <string name="push_connection_channel">Conexión en segundo plano</string>
    <string name="push_connection_title">Pendiente de las alertas</string>
    <string name="push_connection_text">Gatefold sigue activo para que te lleguen las alertas.</string>
</resources>

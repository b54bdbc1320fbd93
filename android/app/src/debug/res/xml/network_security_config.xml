<!-- A debug build loads its bundle from Metro over http. -->
<network-security-config>
  <base-config cleartextTrafficPermitted="true"/>
</network-security-config>
